import type { ReactElement } from 'react';

import { Thumbnail } from '../../components/thumbnail';
import type { FilePath } from '../../domain/file-path';
import type { Finding } from '../../domain/records/finding';
import { Icon } from '../../ui/icon';
import { PressableRow } from '../../ui/pressable-row';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';

interface ReorderRowProps {
  finding: Finding;
  thumbnailPath: FilePath | null;
  isSelected: boolean;
  onPress: () => void;
}

export function ReorderRow(props: ReorderRowProps): ReactElement {
  const { finding, thumbnailPath, isSelected, onPress } = props;
  const styles = useStyles();
  return (
    <PressableRow
      role="radio"
      aria-checked={isSelected}
      label={`${finding.findingNumber}. ${finding.description}`}
      onPress={onPress}
      style={isSelected && styles.selected}
    >
      <Thumbnail path={thumbnailPath} size={48} />
      <Text numberOfLines={2} style={styles.description}>
        <Text variant="heading">{finding.findingNumber}. </Text>
        {finding.description}
      </Text>
      <Icon
        name={isSelected ? 'circle-dot' : 'circle'}
        size={26}
        color={isSelected ? 'accent' : 'secondary'}
      />
    </PressableRow>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  selected: { backgroundColor: tones.info.fill },
  description: { flex: 1 },
}));
