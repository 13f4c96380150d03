import { system } from '@testing/phone/system';
import { showWidget } from '.';

const light = { paper: '#fff', ink: '#000', quiet: '#555', accent: '#a00' };
const content = {
  title: 'Salt',
  lines: '',
  streak: '',
  action: '',
  url: 'readingfocus://',
  light,
  dark: light,
};

it('has a ground on iOS 16 and 17, and as a placeholder without content', () => {
  showWidget([{ at: 0, content }]);
  const [{ draw }] = system.widgetTimeline;
  expect(draw(17).modifiers).toContainEqual({ containerBackground: '#fff' });
  expect(draw(16).modifiers).toEqual(
    expect.arrayContaining([{ padding: { all: 16 } }, { background: '#fff' }]),
  );
  expect(system.drawWidgetPlaceholder().modifiers).toEqual([{ containerBackground: '#00000000' }]);
});
