import { unavailableSourceNotices } from '../../components/photos/photo-notice';
import { useAction } from '../../hooks/use-action';
import type { ServiceContext } from '../../services/service-context';
import { deleteCompanyLogo, saveCompanyLogo } from '../../services/settings/company-logo';
import { useDialogs } from '../../ui/use-dialogs';

export interface LogoActions {
  chooseLogo: () => Promise<boolean>;
  showLogoMenu: () => Promise<void>;
}

export function useLogoActions(): LogoActions {
  const { runAction } = useAction();
  const { chooseOption, confirm } = useDialogs();

  async function pickLogo(context: ServiceContext): Promise<void> {
    const { photoPicker, appShell } = context.platform;
    const result = await photoPicker.pickPhotos(1);
    if (result.status === 'permissionDenied') {
      const { title, text } = unavailableSourceNotices.gallery;
      const isConfirmed = await confirm({ title, message: text, confirmLabel: 'Open settings' });
      if (isConfirmed) await appShell.openSystemSettings();
    }
    const [file] = result.status === 'picked' ? result.files : [];
    if (file) await saveCompanyLogo(context, file);
  }

  function chooseLogo(): Promise<boolean> {
    return runAction(pickLogo, 'Could not use this picture');
  }

  async function showLogoMenu(): Promise<void> {
    const choice = await chooseOption<'replace' | 'remove'>({
      title: 'Logo',
      options: [
        { value: 'replace', label: 'Choose another logo', icon: 'image' },
        { value: 'remove', label: 'Remove logo', icon: 'trash', isDestructive: true },
      ],
    });
    if (choice === 'replace') await chooseLogo();
    if (choice === 'remove') await runAction(deleteCompanyLogo, 'Could not remove the logo');
  }

  return { chooseLogo, showLogoMenu };
}
