import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useGoBack } from '@/components/navigation/use-go-back';
import { useLeaveGuard } from '@/components/navigation/use-leave-guard';
import { FEEDBACK_SUBJECT, feedbackBody, feedbackProblem } from '@/domain/feedback';
import { appVersion, deviceModel, feedbackRecipient } from '@/platform/app-info';
import { lastErrorLine, reportError } from '@/platform/errors';
import { composeMail, type Mail, type MailOutcome } from '@/platform/mail';
import { getTotals } from '@/store/fragrances/collection';
import { useLiveQuery } from '@/store/react/use-live-query';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/messages/notice';
import { SectionHeading } from '@/ui/controls/section-heading';
import { CheckboxRow } from '@/ui/controls/toggle-row';
import { Field } from '@/ui/fields/field';
import { Card, Column, Divider } from '@/ui/layout/layout';
import { RevealError } from '@/ui/layout/reveal-error';
import { Screen } from '@/ui/screen/screen';
import { Span, Text } from '@/ui/text/text';

function MailPreview({ mail: { recipient, subject, body } }: { mail: Mail }): ReactElement {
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

type Outcome = MailOutcome | 'failed';

const OUTCOMES = {
  sent: { tone: 'success', message: 'Sent. Thank you.' },
  saved: { tone: 'success', message: 'Saved as a draft in your mail app.' },
  cancelled: { tone: 'info', message: 'Nothing was sent. Your text is still here.' },
  handedOver: {
    tone: 'info',
    message: 'Passed on for you to send. Your text stays here in case it didn’t go.',
  },
  failed: {
    tone: 'error',
    message: 'The mail couldn’t be opened or sent. Try again, or copy the text from the preview.',
  },
} as const satisfies Record<Outcome, object>;

export function FeedbackScreen(): ReactElement {
  const goBack = useGoBack('/settings');
  const totals = useLiveQuery(getTotals);
  const [text, setText] = useState('');
  const [withVersion, setWithVersion] = useState(false);
  const [withModel, setWithModel] = useState(false);
  const [withCounts, setWithCounts] = useState(false);
  const [lastError] = useState(lastErrorLine);
  const [withError, setWithError] = useState(false);
  const [step, setStep] = useState<'writing' | 'refused' | 'sending' | Outcome>('writing');
  const [attempts, setAttempts] = useState(0);
  const guard = useLeaveGuard(text.trim() !== '' && step !== 'handedOver' && step !== 'saved');
  const problem = feedbackProblem(text);
  const mail: Mail = {
    recipient: feedbackRecipient(),
    subject: FEEDBACK_SUBJECT,
    body: feedbackBody(text, {
      appVersion: withVersion ? appVersion() : undefined,
      deviceModel: withModel ? deviceModel() : undefined,
      totals: withCounts ? totals : undefined,
      lastError: withError ? lastError : undefined,
    }),
  };

  async function send(): Promise<void> {
    setAttempts(attempts + 1);
    if (problem) return setStep('refused');
    setStep('sending');
    const outcome = await composeMail(mail).catch((error: unknown): Outcome => {
      reportError(error);
      return 'failed';
    });
    if (outcome === 'sent') setText('');
    setStep(outcome);
  }

  return (
    <Screen
      title="Send feedback"
      back={{ label: 'Settings', onPress: goBack }}
      footer={
        <>
          {step in OUTCOMES && <Notice {...OUTCOMES[step as Outcome]} />}
          <Button label="Send" icon="mail" busy={step === 'sending'} onPress={send} />
        </>
      }
    >
      <Field
        label="Your feedback"
        multiline
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          if (step in OUTCOMES) setStep('writing');
        }}
        error={step === 'refused' ? problem : undefined}
      />
      <View>
        <CheckboxRow label="Include app version" value={withVersion} onChange={setWithVersion} />
        <CheckboxRow label="Include device model" value={withModel} onChange={setWithModel} />
        <CheckboxRow
          label="Include collection counts"
          value={withCounts}
          onChange={setWithCounts}
        />
        {lastError ? (
          <CheckboxRow label="Include the last error" value={withError} onChange={setWithError} />
        ) : null}
      </View>
      <MailPreview mail={mail} />
      <RevealError attempts={attempts} />
      {guard.sheet}
    </Screen>
  );
}
