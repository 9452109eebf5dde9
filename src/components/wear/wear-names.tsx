import { Fragment, type ComponentProps, type ReactElement } from 'react';

import { isolated } from '@/domain/formatter';
import { Span, Text } from '@/ui/text/text';

interface Props extends Omit<ComponentProps<typeof Text>, 'children'> {
  names: readonly string[];
}

/** The layers of a wear: "Philosykos + Molecule 01". */
export function WearNames({ names, ...text }: Props): ReactElement {
  return (
    <Text ltr preset="name" {...text}>
      {names.map((name, index) => (
        <Fragment key={index}>
          {index > 0 && <Span tone="secondary">{' + '}</Span>}
          {isolated(name)}
        </Fragment>
      ))}
    </Text>
  );
}
