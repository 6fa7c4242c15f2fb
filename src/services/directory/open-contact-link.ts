import { createEmailUrl, createPhoneUrl } from '../../domain/contact-urls';
import { UserFacingError } from '../../domain/errors';
import type { Contact } from '../../domain/records/contact';
import type { ServiceContext } from '../service-context';

export interface ContactLink {
  channel: 'phone' | 'email';
  /** The number or address as the user entered it. */
  address: string;
  url: string;
}

export function getContactLinks({ phone, email }: Pick<Contact, 'phone' | 'email'>): ContactLink[] {
  const phoneUrl = createPhoneUrl(phone);
  const emailUrl = createEmailUrl(email);
  const links: ContactLink[] = [];
  if (phoneUrl) links.push({ channel: 'phone', address: phone, url: phoneUrl });
  if (emailUrl) links.push({ channel: 'email', address: email, url: emailUrl });
  return links;
}

export async function openContactLink(context: ServiceContext, link: ContactLink): Promise<void> {
  try {
    await context.platform.appShell.openUrl(link.url);
  } catch (cause) {
    throw link.channel === 'phone'
      ? new UserFacingError(
          'Could not start the call',
          `If this device has no app for calls, dial ${link.address} on another phone.`,
          { cause },
        )
      : new UserFacingError(
          'Could not start the email',
          `No email app is set up on this device. Set one up, or write to ${link.address} from another device.`,
          { cause },
        );
  }
}
