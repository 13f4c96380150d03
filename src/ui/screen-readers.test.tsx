import { fireEvent, render, screen } from '@testing-library/react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { AccessibilityInfo } from 'react-native';
import { Banner, ProgressBar, Slider, Text } from '.';

const announced = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([words]) => words);

it('says an error when it appears, and a live text when it changes', async () => {
  const page = (count) => (
    <>
      <Text role="alert">Wrong password</Text>
      <Banner problem glyph={CircleAlert} title="Not imported" message="It is damaged." />
      <Text aria-live="polite">{count} hits</Text>
      <Text>{count} pages</Text>
    </>
  );
  await render(page(1));
  await screen.rerender(page(2));
  expect(announced()).toEqual(['Wrong password', 'Not imported. It is damaged.', '2 hits']);
});

it('commits a slider at each swipe or key, and a drag only at its end', async () => {
  const onCommit = jest.fn();
  const range = { min: 1, max: 2, step: 0.1 };
  await render(
    <Slider label="Spacing" value={1.1} valueText="1.1" {...range} onChange={() => {}} onCommit={onCommit} />,
  );
  const slider = screen.getByRole('adjustable', { name: 'Spacing', value: { text: '1.1' } });
  await fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  const [native] = slider.queryAll(({ type }) => type === 'RNCSlider');
  const send = (event, value) => fireEvent(native, `RNCSlider${event}`, { nativeEvent: { value } });
  await send('ValueChange', 1.3);
  await send('SlidingStart', 1.3);
  await send('ValueChange', 1.4);
  await send('SlidingComplete', 1.5);
  expect(onCommit.mock.calls.flat()).toEqual([1.2, 1.3, 1.5]);
});

it('makes a progress bar something that a screen reader stops at', async () => {
  await render(<ProgressBar label="Importing" share={0.4} />);
  expect(screen.getByRole('progressbar', { name: 'Importing', value: { now: 40 } })).toBeOnTheScreen();
});
