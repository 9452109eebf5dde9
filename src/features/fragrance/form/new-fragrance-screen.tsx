import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useFragranceRequest } from '@/components/fragrance/fragrance-request';
import { useReadDetail } from '@/components/fragrance/use-read-detail';
import { useGoBack } from '@/components/navigation/use-go-back';
import type { FragranceDraft } from '@/domain/fragrances';
import { newId } from '@/platform/ids';
import { addFragrance } from '@/store/fragrances/commands';
import { useFormat, useSettings } from '@/store/react/settings-provider';
import { useCommands } from '@/store/react/use-commands';
import { toast } from '@/ui/messages/toast';
import { useWide } from '@/ui/theme/use-wide';

import { BLANK_DETAILS, formValues } from './form-schema';
import { FragranceForm } from './fragrance-form';

export function NewFragranceScreen(): ReactElement {
  const [id, setId] = useState(newId);
  const { run, failure } = useCommands();
  const format = useFormat();
  const sprayRate = useSettings().defaultMlPerSpray;
  const request = useFragranceRequest();
  const wide = useWide();
  const goBack = useGoBack('/');
  const readDetail = useReadDetail();

  async function save(draft: FragranceDraft): Promise<boolean> {
    const { ok } = await run(addFragrance, id, draft);
    if (ok) toast('Saved');
    return ok;
  }

  async function leave(): Promise<void> {
    if (request) {
      request.onAdded(id);
      return goBack();
    }
    await readDetail(id);
    if (wide) router.dismissTo(`/?selected=${id}`);
    else router.replace(`/fragrances/${id}`);
  }

  return (
    <FragranceForm
      isNew
      id={id}
      initialValues={formValues({ ...BLANK_DETAILS, name: request?.name ?? '', sprayRate }, format)}
      failure={failure?.message}
      onSave={save}
      onSaved={leave}
      onAddAnother={request ? undefined : () => setId(newId())}
      onCancel={goBack}
    />
  );
}
