import { fireEvent, screen, userEvent } from '@testing-library/react-native';

type Name = string | RegExp;

export async function pressButton(name: Name): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function selectRadio(name: Name): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function fillField(label: Name, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(name: Name, isOn: boolean): Promise<void> {
  await fireEvent(await screen.findByRole('switch', { name }), 'valueChange', isOn);
}

type Element = Parameters<typeof fireEvent>[0];

function findScrollView(element: Element | null): Element {
  if (!element) throw new Error('The element is not inside a ScrollView.');
  return element.type === 'RCTScrollView' ? element : findScrollView(element.parent);
}

/** Drags the list that holds `row` down to `offset` points. */
export async function dragList(row: Element, offset: number): Promise<void> {
  const nativeEvent = {
    contentOffset: { x: 0, y: offset },
    contentSize: { width: 400, height: offset + 900 },
    layoutMeasurement: { width: 400, height: 900 },
  };
  const scrollView = findScrollView(row);
  await fireEvent(scrollView, 'scrollBeginDrag', { nativeEvent });
  await fireEvent.scroll(scrollView, { nativeEvent });
}
