import generated from './generated/licenses.json';

export type PackageLicense = { name: string; license: string; text: string };

export function getPackageLicenses(): PackageLicense[] {
  return generated.packages.map(({ name, license, paragraphIndexes }) => ({
    name,
    license,
    text: paragraphIndexes.map((index) => generated.paragraphs[index]).join('\n\n'),
  }));
}
