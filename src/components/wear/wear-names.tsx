import { Fragment, type ComponentProps, type ReactElement } from 'react';

import { isolated } from '@/domain/formatter';
import type { Named } from '@/domain/labels';
import { markMatches } from '@/domain/text/highlight';
import { Marked } from '@/ui/text/marked';
import { Span, Text } from '@/ui/text/text';

interface Props extends Omit<ComponentProps<typeof Text>, 'children'> {
  names: readonly (Named | string)[];
  /** The words that it finds are picked out. */
  search?: string;
}

/** One name, or the layers of a wear: "Chergui Bottle + Molecule 01", the qualifier set small. */
export function WearNames({ names, search, ...text }: Props): ReactElement {
  const shown = (words: string): ReactElement | string =>
    search ? <Marked runs={markMatches(isolated(words), search)} /> : isolated(words);
  return (
    <Text ltr preset="name" {...text}>
      {names.map((named, index) => {
        const { name, qualifier } = typeof named === 'string' ? { name: named } : named;
        return (
          <Fragment key={index}>
            {index > 0 && <Span tone="secondary">{' + '}</Span>}
            {shown(name)}
            {qualifier ? (
              <Span preset="meta" tone="secondary">
                {' '}
                {shown(qualifier)}
              </Span>
            ) : null}
          </Fragment>
        );
      })}
    </Text>
  );
}
