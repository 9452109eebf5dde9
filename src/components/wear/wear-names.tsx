import { Fragment, type ComponentProps, type ReactElement } from 'react';

import { isolated } from '@/domain/formatter';
import type { Named } from '@/domain/labels';
import { Span, Text } from '@/ui/text/text';

interface Props extends Omit<ComponentProps<typeof Text>, 'children'> {
  names: readonly (Named | string)[];
}

/** One name, or the layers of a wear: "Chergui Bottle + Molecule 01", the qualifier set small. */
export function WearNames({ names, ...text }: Props): ReactElement {
  return (
    <Text ltr preset="name" {...text}>
      {names.map((named, index) => {
        const { name, qualifier } = typeof named === 'string' ? { name: named } : named;
        return (
          <Fragment key={index}>
            {index > 0 && <Span tone="secondary">{' + '}</Span>}
            {isolated(name)}
            {qualifier ? (
              <Span preset="meta" tone="secondary">{` ${isolated(qualifier)}`}</Span>
            ) : null}
          </Fragment>
        );
      })}
    </Text>
  );
}
