import { ESLint } from 'eslint';
import { expect, it } from 'vitest';

const eslint = new ESLint({ ruleFilter: ({ ruleId }) => ruleId.startsWith('no-restricted-') });

async function getViolatedRules(filePath, source) {
  const [{ messages }] = await eslint.lintText(source, { filePath });
  return messages.map(({ ruleId }) => ruleId);
}

it.each([
  '<Text>Hello</Text>',
  '<Button label="Send" />',
  "<Text>{isOpen ? 'ખુલ્લું' : t('closed')}</Text>",
  "showErrorToast('Failed')",
])('rejects the literal UI text in %s', async (source) => {
  expect(await getViolatedRules('src/app/Example.tsx', source)).toEqual(['no-restricted-syntax']);
});

it('accepts translated text beside token names', async () => {
  const source = `<Text color="textMuted">{t('common.loading')}</Text>`;
  expect(await getViolatedRules('src/app/Example.tsx', source)).toEqual([]);
});

it.each([
  ['src/app/example.ts', '@dev/testLogins'],
  ['src/lib/example.ts', '@/store/runtime'],
  ['domain/example.ts', 'firebase/auth'],
  ['functions/src/example.ts', '../../test/builders/station'],
])('rejects an import in %s of %s', async (filePath, specifier) => {
  const violatedRules = await getViolatedRules(filePath, `import '${specifier}';`);
  expect(violatedRules).toEqual(['no-restricted-imports']);
});
