import { renderHook } from '@testing-library/react-native';
import * as localization from 'expo-localization';

import { useFollowPhoneLanguage } from '@/hooks/common/useLanguage';
import { activateLanguage } from '@/locales/activate';
import { list } from '@/locales/compiled/de';

import { TestPhone, settle } from '../support/TestPhone';

list.fill('Auf Deutsch');

function setLanguage(languageCode) {
  const locales = [{ languageCode, regionCode: 'US' }];
  jest.spyOn(localization, 'getLocales').mockReturnValue(locales);
  jest.spyOn(localization, 'useLocales').mockReturnValue(locales);
}

async function phoneWithReminders() {
  setLanguage('en');
  activateLanguage();
  const phone = await new TestPhone('android').onboard();
  await phone.engine.reminders.setOn(true);
  await settle();
  expect(titlesOn(phone)).toEqual(Array(3).fill('Fancy a walk?'));
  return phone;
}

const titlesOn = (phone) => phone.notifications.scheduled.map(({ content }) => content.title);

afterEach(() => jest.restoreAllMocks());

test('a change of language rewords the planned reminders, and moves none', async () => {
  const phone = await phoneWithReminders();
  const times = phone.notifications.pending;
  const app = renderHook(() => useFollowPhoneLanguage(phone.engine));
  setLanguage('de');
  app.rerender();
  await settle();
  expect(titlesOn(phone)).toEqual(Array(3).fill('Auf Deutsch'));
  expect(phone.notifications.pending).toEqual(times);
});

test('so does a wake in a runtime that has outlived the change', async () => {
  const phone = await phoneWithReminders();
  phone.background();
  jest.doMock('@/app/deviceEngine', () => ({ deviceEngine: () => phone.engine }));
  jest.doMock('@/app/App', () => ({}));
  jest.doMock('@/navigation/Screens', () => ({}));
  jest.requireActual('@/index');
  setLanguage('de');
  await phone.wake();
  expect(titlesOn(phone)).toEqual(Array(3).fill('Auf Deutsch'));
});
