import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform, StyleSheet } from 'react-native';
import { launch, see, signIn, signOut, tap, type } from './support/phone';
import { withStandIn } from './support/standIn';

withStandIn();

test('an employee applies, the officer approves, and the employee cancels', async () => {
  launch();
  await signIn('100001');
  await tap(/^Earned Leave/);
  await tap('Dates: Choose dates');
  await tap('18 Mar 2027', 'checkbox');
  await tap('22 Mar 2027', 'checkbox');
  await tap('Done');
  await see('25');
  await type('Reason', 'Apple harvest');
  await tap('Submit');
  await see('My Leave');
  await see('18–22 Mar 2027');
  await tap('Back');
  await see('25 of 30 left');
  await signOut();

  await signIn('100002');
  await tap(/Pending approvals/);
  await tap(/18–22 Mar 2027/);
  await see('Available in 2027, after this application');
  await tap('Approve', 'radio');
  await tap('Confirm');
  await see('Approved: Earned Leave, 18–22 Mar 2027. Asha Verma will be told.');
  await tap('Back');
  await signOut();

  await signIn('100001');
  await tap(/My Leave/);
  await tap(/18–22 Mar 2027/);
  await tap('Cancel leave');
  await see('5 days return to your balance (18–22 Mar 2027).');
  await type('Reason for cancelling', 'Rain');
  fireEvent.press(screen.getAllByRole('button', { name: 'Cancel leave' }).at(-1));
  await see('Leave cancelled. 5 days restored.');
});

test('balances, the ledger, tours and the service book render', async () => {
  launch();
  await signIn('100003');
  await tap(/Leave Balance/);
  await tap(/^Earned Leave/);
  await see('Opening balance');
  await tap('Back');
  await tap('Back');

  await tap(/My Tours/);
  await tap('New');
  await see('Mode of travel');
  await tap('Back');
  await tap('Back');

  await tap(/Service Book/);
  for (const section of ['Personal', 'Family', 'Salary', 'Service history']) {
    await tap(new RegExp(section), 'tab');
    expect(await screen.findByRole('heading', { name: section })).toBeOnTheScreen();
  }
  await tap('Search the service book');
  await type('Search the service book', 'march 2024 salary');
  await tap(/March 2024/);
  await see('From your search');
});

if (Platform.OS === 'android') {
  test('a calendar day has a background before it is chosen, or Android would draw it square', async () => {
    launch();
    await signIn('100004');
    await tap('Apply for leave');
    await tap('Dates: Choose dates');
    const day = await screen.findByRole('checkbox', { name: /^18 Mar 2027/ });
    const face = day.find(({ props }) => StyleSheet.flatten(props.style)?.borderRadius > 0);
    for (const view of [day, face])
      expect(StyleSheet.flatten(view.props.style).backgroundColor).toBe('#ffffff');
  });

  test('the back button closes a dialog, then the screen, and leaves the book in one press', async () => {
    const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    launch();
    await signIn('100004');
    await tap('Apply for leave');
    await tap('Dates: Choose dates');
    await see('Tap the first day.');
    // Android gives the press to the open dialog's window, not to the app's.
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(screen.queryByText('Tap the first day.')).toBeNull();
    pressBack();

    await tap(/Service Book/);
    await tap(/Family/, 'tab');
    await tap(/Salary/, 'tab');
    pressBack();
    expect(await screen.findByRole('button', { name: 'Apply for leave' })).toBeOnTheScreen();
  });
}
