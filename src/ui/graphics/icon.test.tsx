import { render, screen } from '@testing-library/react-native';

import { glyphs, Icon } from './icon';

test.each(Object.keys(glyphs))('the %s icon draws each of its shapes', async (name) => {
  await render(<Icon name={name} />);
  const [group] = screen.toJSON().children;
  expect(group.children).toHaveLength(glyphs[name].node.length);
});
