import { Fragment, type ComponentProps, type ReactElement } from 'react';

import { Span, Text } from '@/ui/text';

interface Props extends Omit<ComponentProps<typeof Text>, 'children'> {
  names: readonly string[];
}

const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Two Arabic or Hebrew names would otherwise read as one run, and swap places. */
function isolated(name: string): string {
  return RIGHT_TO_LEFT.test(name) ? `\u2068${name}\u2069` : name;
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
