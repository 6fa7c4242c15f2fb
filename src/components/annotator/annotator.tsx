import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';

import type { MarkupTool } from '../../domain/markup-geometry';
import {
  addShape,
  clearMarkup,
  createMarkupHistory,
  getCurrentMarkup,
  isSameMarkup,
  undoEdit,
} from '../../domain/markup-history';
import type { PhotoContent } from '../../domain/records/photo';
import { useAction } from '../../hooks/use-action';
import { annotatePhoto } from '../../services/photos/annotate-photo';
import { BottomBar } from '../../ui/bottom-bar';
import { IconButton } from '../../ui/icon-button';
import { HeaderButton } from '../../ui/screen-header';
import { useDialogs } from '../../ui/use-dialogs';
import { PhotoScreen } from '../drawing/photo-screen';
import { AnnotationCanvas } from './annotation-canvas';
import { MarkupToolbar, type ToolSelection } from './markup-toolbar';
import { useMarkupCapture } from './use-markup-capture';

export interface AnnotatorHandle {
  /** Resolves with true if the annotator may close. Asks first if it has unsaved changes. */
  confirmClose: () => Promise<boolean>;
}

interface AnnotatorProps {
  ref: Ref<AnnotatorHandle>;
  photo: PhotoContent;
  /** Receives the photo with its new files, or nothing if it is unchanged. */
  onClose: (annotatedPhoto?: PhotoContent) => void;
}

const toolHints: Record<MarkupTool, string> = {
  pen: 'Draw on the photo',
  arrow: 'Drag towards the problem',
  rectangle: 'Drag across the area',
  text: 'Tap to place the text',
};

export function Annotator({ ref, photo, onClose }: AnnotatorProps): ReactElement {
  const { confirm } = useDialogs();
  const { runAction, isPending } = useAction();
  const { exportView, captureMarkup } = useMarkupCapture(photo);
  const [history, setHistory] = useState(() => createMarkupHistory(photo.markup));
  const [selection, setSelection] = useState<ToolSelection>({ tool: 'arrow', color: 'red' });
  const markup = getCurrentMarkup(history);
  const isUnchanged = isSameMarkup(markup, photo.markup);

  async function confirmClose(): Promise<boolean> {
    if (isPending) return false;
    if (isUnchanged) return true;
    return confirm({
      title: 'Discard your markup?',
      message: 'Your changes to this photo have not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  useImperativeHandle(ref, () => ({ confirmClose }));

  function saveMarkup(): void {
    if (isUnchanged) return onClose();
    void runAction(async (context) => {
      const annotatedPhoto = await annotatePhoto(context, {
        photo,
        markup,
        writeImage: (targetPath) => captureMarkup(markup, targetPath),
      });
      onClose(annotatedPhoto);
    }, 'Could not save the markup');
  }

  return (
    <>
      <PhotoScreen
        label="Annotate photo"
        onClose={() => void confirmClose().then((isConfirmed) => isConfirmed && onClose())}
        actions={
          <>
            <IconButton
              icon="undo"
              label="Undo"
              isDisabled={history.length === 0 || isPending}
              onPress={() => setHistory(undoEdit)}
            />
            <HeaderButton
              variant="plain"
              label="Clear"
              isDisabled={markup.length === 0 || isPending}
              onPress={() => setHistory(clearMarkup)}
            />
          </>
        }
        bottomBar={
          <BottomBar
            hint={toolHints[selection.tool]}
            primary={{ label: 'Save', icon: 'check', isLoading: isPending, onPress: saveMarkup }}
          >
            <MarkupToolbar selection={selection} onChange={setSelection} />
          </BottomBar>
        }
      >
        {(viewportSize) => (
          <AnnotationCanvas
            photo={photo}
            markup={markup}
            selection={selection}
            viewportSize={viewportSize}
            isDisabled={isPending}
            onAddShape={(shape) => setHistory((current) => addShape(current, shape))}
          />
        )}
      </PhotoScreen>
      {exportView}
    </>
  );
}
