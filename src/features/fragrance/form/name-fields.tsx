import { useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Suggestions } from '@/components/fragrance/suggestions';
import type { FragranceDraft } from '@/domain/fragrances';
import { suggestHouses } from '@/store/fragrances/vocabulary';
import { useTrailingQuery } from '@/store/react/use-live-query';
import { FieldGroup } from '@/ui/fields/field';
import { FormField } from '@/ui/fields/form-field';
import { space } from '@/ui/theme/tokens';

import type { FormControl, FormValues } from './form-schema';

const MAX_SUGGESTIONS = 3;

interface Props {
  form: UseFormReturn<FormValues, unknown, FragranceDraft>;
  autoFocus: boolean;
}

export function NameFields({ form, autoFocus }: Props): ReactElement {
  const { control, setFocus, setValue } = form;
  // Not ended by a blur, which would take a suggestion away from under the finger.
  const [suggesting, setSuggesting] = useState(false);

  function pickHouse(house: string): void {
    setValue('house', house, { shouldDirty: true, shouldValidate: true });
    setSuggesting(false);
    setFocus('name');
  }

  return (
    <FieldGroup>
      <View>
        <FormField
          control={control}
          name="house"
          label="House"
          autoFocus={autoFocus}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onChangeText={() => setSuggesting(true)}
          onSubmitEditing={() => setFocus('name')}
        />
        {suggesting && <HouseSuggestions control={control} onPick={pickHouse} />}
      </View>
      <FormField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onFocus={() => setSuggesting(false)}
      />
    </FieldGroup>
  );
}

interface HouseSuggestionsProps {
  control: FormControl;
  onPick: (house: string) => void;
}

function HouseSuggestions({ control, onPick }: HouseSuggestionsProps): ReactElement {
  const typed = useWatch({ control, name: 'house' });
  const houses = useTrailingQuery(suggestHouses, typed, MAX_SUGGESTIONS) ?? [];
  const words = houses.filter((house) => house !== typed);
  return <Suggestions words={words} onPick={onPick} style={styles.suggestions} />;
}

const styles = StyleSheet.create({
  suggestions: { marginBottom: space.xs, paddingHorizontal: space.md },
});
