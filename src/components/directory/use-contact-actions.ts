import type { Contact } from '../../domain/records/contact';
import { useAction } from '../../hooks/use-action';
import {
  getContactLinks,
  openContactLink,
  type ContactLink,
} from '../../services/directory/open-contact-link';
import type { IconName } from '../../ui/icons';

export interface ContactAction extends ContactLink {
  verb: string;
  icon: IconName;
  onPress: () => void;
}

const channelControls = {
  phone: { verb: 'Call', icon: 'phone' },
  email: { verb: 'Email', icon: 'mail' },
} as const;

/** Returns Call and Email, each only if `contact` has the detail for it. */
export function useContactActions(contact: Pick<Contact, 'phone' | 'email'>): ContactAction[] {
  const { runAction } = useAction();
  return getContactLinks(contact).map((link) => ({
    ...link,
    ...channelControls[link.channel],
    onPress: () => void runAction((context) => openContactLink(context, link)),
  }));
}
