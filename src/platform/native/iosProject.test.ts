// Xcode builds a project that lacks any of these without an error.
import { readdirSync, readFileSync } from 'node:fs';
import { FontFamily } from '@/constants/typography';

const infoPlist = readFileSync('ios/Rondel/Info.plist', 'utf8');
const xcodeProject = readFileSync('ios/Rondel.xcodeproj/project.pbxproj', 'utf8');

function listPermissionKeys(text: string) {
  return text.match(/NS\w+UsageDescription/g)!.sort();
}

describe.each(Object.values(FontFamily))('the font %s', fontFamily => {
  it('is a resource of the target', () => {
    expect(xcodeProject).toContain(`/* ${fontFamily}.ttf in Resources */,`);
  });

  it('is listed in UIAppFonts', () => {
    expect(infoPlist).toContain(`<string>${fontFamily}.ttf</string>`);
  });
});

it.each(readdirSync('ios/Rondel').filter(name => name.endsWith('.swift')))(
  'compiles %s',
  fileName => {
    expect(xcodeProject).toContain(`/* ${fileName} in Sources */,`);
  },
);

it.each(['en', 'fr'])('words every permission prompt in %s', locale => {
  const strings = readFileSync(`ios/Rondel/${locale}.lproj/InfoPlist.strings`, 'utf8');

  expect(listPermissionKeys(strings)).toEqual(listPermissionKeys(infoPlist));
});
