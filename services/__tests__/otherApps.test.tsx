import { requireNativeModule } from 'expo';
import { File } from 'expo-file-system';
import { Linking, Platform, Share } from 'react-native';

import { PHOTO_PIXELS } from '@/core/profile/photo';
import { addToCalendar } from '@/services/calendar';
import { openDirections } from '@/services/mapsApp';
import { pickPhoto } from '@/services/photoPicker';
import { shareCsv } from '@/services/shareCsv';
import { shareText } from '@/services/shareText';

// The libraries' own code runs, and a test gets the same stand-in for a native module as they do.
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const { memoize } = jest.requireActual('es-toolkit');
  return { ...expo, requireNativeModule: memoize(expo.requireNativeModule) };
});

beforeEach(() => jest.clearAllMocks());

describe('the calendar', () => {
  const system = requireNativeModule('ExpoCalendar');
  const [start, end] = ['2027-01-11T10:00:00.000Z', '2027-01-11T11:00:00.000Z'];
  const lunch = {
    title: 'Lunch',
    location: 'Nokka',
    startsAt: Date.parse(start),
    endsAt: Date.parse(end),
  };
  const setVersion = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  beforeEach(() => system.requestCalendarPermissionsAsync.mockResolvedValue({ granted: false }));

  test('opens its form with the plan, and needs no permission', async () => {
    setVersion('17.0');

    await addToCalendar(lunch);

    expect(system.createEventInCalendarAsync).toHaveBeenCalledWith({
      title: 'Lunch',
      location: 'Nokka',
      startDate: start,
      endDate: end,
    });
  });

  test('on iOS 16 says how to allow what was refused', async () => {
    const os = jest.replaceProperty(Platform, 'OS', 'ios');
    setVersion('16.4');

    await expect(addToCalendar(lunch)).rejects.toThrow('Allow calendar access in Settings');
    os.restore();
  });
});

describe('the photo picker', () => {
  const picker = requireNativeModule('ExponentImagePicker');
  const image = { saveAsync: jest.fn(async () => ({ base64: 'pixels' })) };
  const editor = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
  };

  beforeEach(() => {
    requireNativeModule('ExpoImageManipulator').manipulate = () => editor;
    const assets = [{ uri: 'file:///wide.heic', width: 4000, height: 3000 }];
    picker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  });

  test('cuts a small square from the middle', async () => {
    await pickPhoto();

    expect(editor.crop).toHaveBeenCalledWith({
      originX: 500,
      originY: 0,
      width: 3000,
      height: 3000,
    });
    expect(editor.resize).toHaveBeenCalledWith({ width: PHOTO_PIXELS });
  });

  test('returns a JPEG, whatever was picked', async () => {
    expect(await pickPhoto()).toBe('pixels');
    expect(image.saveAsync).toHaveBeenCalledWith(
      expect.objectContaining({ format: 'jpeg', base64: true }),
    );
  });

  test('returns nothing when it is closed without a photo', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickPhoto()).toBeNull();
  });
});

describe('the share sheet', () => {
  test('gets an invitation as text', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

    await shareText('Join me');

    expect(share).toHaveBeenCalledWith({ message: 'Join me' });
  });

  test('gets the newest export as a CSV file', async () => {
    await shareCsv('overview.csv', 'An earlier and longer export');

    await shareCsv('overview.csv', 'Week,Meals');

    const [uri, { mimeType }] = requireNativeModule('ExpoSharing').shareAsync.mock.lastCall;
    expect([mimeType, await new File(uri).text()]).toEqual(['text/csv', 'Week,Meals']);
  });
});

test('directions open in the system’s own maps app', async () => {
  await openDirections({ lat: 60.1, lng: 24.9 }, 'Nokka');

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'maps://?daddr=60.1,24.9&dirflg=w',
      android: 'geo:60.1,24.9?q=60.1,24.9(Nokka)',
    }),
  );
});
