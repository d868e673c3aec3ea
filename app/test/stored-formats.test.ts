import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from '../src/store/create';
import { restore } from '../src/store/persistence';

// Bytes as a released app leaves them on a device. Add a case for each new format; never change one.
const DRAFTS_1 =
  '0rK0hSQ4YfaAxIhnDIQwBT6E5jgQicRfYKxNP3qI0xqMsVUOmUSO6Bx009smZuaNIFy8fRBjJQG4IrU+aP+mq4nWMtAsKQ5lY1TFWVHsUe79xuWTqLB1825eodAG8heFfCOKDM7aTGdNn5O3mDil8lM7UbeXXq6fpEQ8pjzk6wIJYuJpBI9p9c+G/tMX45eLO6pzIFSmIotPJYcos1NO5D9qMv6Va5SPEsk2yzn1J4b4kJhU1WfJhiBs4ApvrPeVbrq+FNNnpKFAQHfu0GgFDb8=';

test('drafts of format 1 open whole', async () => {
  require('expo-secure-store').keychain.set('key.clerk', Buffer.alloc(32, 7).toString('base64'));
  await AsyncStorage.setItem('vault/clerk/drafts/1', DRAFTS_1);
  const store = createStore();
  await store.dispatch(restore('clerk'));
  expect(store.getState().drafts).toMatchObject({
    forms: { leave: { reason: 'बहन की शादी', halfDay: true } },
    attempts: {
      tour: {
        state: 'unconfirmed',
        key: 'k1',
        write: { type: 'submit', kind: 'tour', body: { destination: 'Rohru' } },
      },
    },
  });
});
