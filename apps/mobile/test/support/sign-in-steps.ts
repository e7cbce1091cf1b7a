import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from './press-button';
import { actAsync, type TestApp } from './render-app';

export async function submitEmail(email = 'aki@example.com') {
  fireEvent.changeText(await screen.findByLabelText('Email address'), email);
  await pressButton('Send code');
}

export async function enterCode(code: string) {
  const input = await screen.findByLabelText('6-digit code');
  await actAsync(() => fireEvent.changeText(input, code));
}

/** Completes the open sign-in sheet, and returns the user's id. */
export async function completeSignIn({ server }: TestApp, email = 'aki@example.com') {
  await submitEmail(email);
  await screen.findByText('Check your email');
  await enterCode(server.getLastCode());
  return server.signIn(email).user.id;
}
