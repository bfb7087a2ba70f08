import { Linking, Share } from 'react-native';

import { systemLinkOpener } from '@/lib/device/linkOpener';

it('opens a URL through the system', async () => {
  await systemLinkOpener.openUrl('https://www.google.com/maps/dir/?api=1');
  expect(Linking.openURL).toHaveBeenCalledWith('https://www.google.com/maps/dir/?api=1');
});

it("opens the app's page in the system settings", async () => {
  await systemLinkOpener.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('passes text to the system share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await systemLinkOpener.shareText('Ashram Road CNG');
  expect(share).toHaveBeenCalledWith({ message: 'Ashram Road CNG' });
});
