import { widgetSnapshotSchema } from '@/schemas/widget-snapshot';
import { THEME_PALETTES } from '@/theme/theme-palettes';
import { RESOURCE_DIRECTORY } from './support/android-xml';
import { findCaptures, listFiles, readAllText, readText } from './support/project-files';

const ANDROID_WIDGET_DIRECTORY = 'android/app/src/main/java/app/spinery/widget';
const kotlinSnapshot = readText(`${ANDROID_WIDGET_DIRECTORY}/WidgetSnapshot.kt`);
const swiftSnapshot = readText('ios/SpineryWidget/WidgetSnapshot.swift');

/** Returns the text of a top-level Kotlin class or Swift struct. */
function getTypeSource(source: string, typeName: string): string {
  return findCaptures(source, new RegExp(`(?:class|struct) ${typeName}\\b(.*?)\\n}`, 'gs')).join();
}

function listLayoutIds(layoutName: string): string[] {
  return findCaptures(readText(`${RESOURCE_DIRECTORY}/layout/${layoutName}.xml`), /@\+id\/(\w+)/g);
}

describe.each([
  ['WidgetSnapshot', widgetSnapshotSchema.shape],
  ['WidgetBook', widgetSnapshotSchema.shape.book.def.innerType.shape],
  ['WidgetColors', widgetSnapshotSchema.shape.colors.shape],
])('%s', (typeName, shape) => {
  const expectedFields = Object.keys(shape).sort();

  test("reads exactly the schema's fields on Android", () => {
    const source = getTypeSource(kotlinSnapshot, typeName);

    expect(findCaptures(source, /json\.\w+\("(\w+)"\)/g)).toEqual(expectedFields);
  });

  test("decodes exactly the schema's fields on iOS", () => {
    const source = getTypeSource(swiftSnapshot, typeName);

    expect(findCaptures(source, /^ {2}let (\w+):/gm)).toEqual(expectedFields);
  });
});

test.each([ANDROID_WIDGET_DIRECTORY, 'ios/SpineryWidget'])(
  '%s links to a book, the shelf and the upgrade',
  (directory) => {
    const source = readAllText(listFiles(directory, /\.(kt|swift)$/));

    expect(findCaptures(source, /"(spinery:\/\/\w+\/?)/g)).toEqual([
      'spinery://book/',
      'spinery://shelf',
      'spinery://upgrade',
    ]);
  },
);

test.each([`${RESOURCE_DIRECTORY}/values/colors.xml`, 'ios/SpineryWidget/WidgetSnapshot.swift'])(
  'the default colours in %s belong to Light Walnut',
  (filePath) => {
    const defaultColors = findCaptures(readText(filePath), /(#[0-9A-F]{6})/g);

    expect(Object.values(THEME_PALETTES['light-walnut'])).toEqual(
      expect.arrayContaining(defaultColors),
    );
  },
);

test('the Android layouts use only view classes that RemoteViews supports', () => {
  const layouts = readAllText(listFiles(`${RESOURCE_DIRECTORY}/layout`, /widget_.*\.xml$/));
  const expectedClasses = ['FrameLayout', 'ImageView', 'LinearLayout', 'TextView'];

  expect(findCaptures(layouts, /<([\w.]+)/g)).toEqual(expectedClasses);
});

test('both Android message layouts have the same view ids', () => {
  expect(listLayoutIds('widget_message_small')).toEqual(listLayoutIds('widget_message_medium'));
});

test('the medium Android reading layout adds only the author and the spine', () => {
  const expectedIds = [...listLayoutIds('widget_reading_small'), 'widget_author', 'widget_spine'];

  expect(listLayoutIds('widget_reading_medium')).toEqual(expectedIds.sort());
});
