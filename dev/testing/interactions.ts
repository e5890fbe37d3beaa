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
