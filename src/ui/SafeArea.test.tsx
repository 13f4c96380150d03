import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Platform, StyleSheet, View } from 'react-native';
import { Floating, SafeArea, Sheet } from '.';

jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context'));
jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

const content = <View testID="content" />;
const measure = (nativeEvent) => fireEvent(screen.root, 'insetsChange', { nativeEvent });

/** The nearest style around the content that sets the property. */
function styleAround(property) {
  let view = screen.getByTestId('content');
  while (!(property in (StyleSheet.flatten(view.props.style) ?? {}))) view = view.parent;
  return StyleSheet.flatten(view.props.style);
}

const sheet = (
  <SafeArea>
    <Sheet title="Appearance" seeThrough onClose={() => {}}>
      {content}
    </Sheet>
  </SafeArea>
);

it('keeps sheets and banners clear of the notch and the bars of a phone on its side', async () => {
  Dimensions.set({ window: { width: 874, height: 402, scale: 3, fontScale: 1 } });
  const insets = { top: 0, right: 62, bottom: 21, left: 62 };
  await render(sheet);
  await measure({ insets });
  expect(styleAround('paddingRight')).toMatchObject({ paddingLeft: 86, paddingRight: 86, paddingBottom: 45 });

  await screen.rerender(
    <SafeArea>
      <Floating>{content}</Floating>
    </SafeArea>,
  );
  expect(styleAround('right')).toMatchObject({ left: 78, right: 78 });
});

it('starts below the controls of an iPad’s window', async () => {
  const ios = Platform.OS === 'ios';
  if (ios) jest.spyOn(Platform, 'isPad', 'get').mockReturnValue(true);
  const insets = { top: 10, right: 0, bottom: 0, left: 0 };
  await render(sheet);
  await measure({ insets, verticalCornerAdaptedInsets: { ...insets, top: 54 } });
  expect(styleAround('paddingRight').paddingTop).toBe((ios ? 54 : 10) + 24);
});
