import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Platform, Share } from 'react-native';

export interface Mail {
  recipient: string | undefined;
  subject: string;
  body: string;
}

/** `handedOver`: another app has the text, and the system doesn't say what became of it. */
export type MailOutcome = 'sent' | 'saved' | 'cancelled' | 'handedOver';

/** Opens the mail composer, or the share sheet where there is no mail account. */
export async function composeMail({ recipient, subject, body }: Mail): Promise<MailOutcome> {
  if (!(await isAvailableAsync())) {
    const { action } = await Share.share({ title: subject, message: body }, { subject });
    return action === 'dismissedAction' ? 'cancelled' : 'handedOver';
  }
  const { status } = await composeAsync({
    recipients: recipient ? [recipient] : [],
    subject,
    body,
  });
  // Android answers "sent" whatever the person did.
  if (status === 'undetermined' || (status === 'sent' && Platform.OS === 'android'))
    return 'handedOver';
  return status;
}
