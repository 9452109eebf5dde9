import { utf8 } from '@/lib/bytes';

import { shareFile } from './files';

export function shareText(name: string, text: string): Promise<void> {
  return shareFile({ name: `${name}.txt`, mimeType: 'text/plain', bytes: utf8(`${text}\n`) });
}
