import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SheetModal } from './SheetModal';

const sheet = (name, inside) => (
  <SheetModal key={name}>
    <Text>{name}</Text>
    {inside}
  </SheetModal>
);
const shown = () => screen.queryAllByText(/./).map(({ props }) => props.children);

it('shows a second sheet once the first has closed, and one inside the first at once', async () => {
  await render(<>{[sheet('Shelves', sheet('New shelf'))]}</>);
  await screen.rerender(<>{[sheet('Password'), sheet('Shelves', sheet('New shelf'))]}</>);
  expect(shown()).toEqual(['Shelves', 'New shelf']);
  await screen.rerender(<>{[sheet('Password')]}</>);
  expect(shown()).toEqual(['Password']);
});
