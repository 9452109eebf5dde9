import type { ReactElement } from 'react';

import type { Mail } from '@/platform/mail';
import { SectionHeading } from '@/ui/controls/section-heading';
import { Card, Column, Divider } from '@/ui/layout/layout';
import { Span, Text } from '@/ui/text/text';

export function MailPreview({ mail: { recipient, subject, body } }: { mail: Mail }): ReactElement {
  return (
    <Column gap="sm">
      <SectionHeading title="Preview" aside="Exactly what will be sent" />
      <Card>
        <Column>
          <Column gap="xs">
            <Text preset="meta" selectable>
              To: {recipient ? <Span tone="ink">{recipient}</Span> : 'you choose the recipient'}
            </Text>
            <Text preset="meta">
              Subject: <Span tone="ink">{subject}</Span>
            </Text>
          </Column>
          <Divider />
          <Text preset="callout" selectable testID="feedback-preview">
            {body}
          </Text>
        </Column>
      </Card>
    </Column>
  );
}
