import { buildLinkingOptions } from './linking';

const ID = '0b9f6c1e-5d4a-4c3b-8a27-19e0f6d5c4b3';

function listRoutes(path: string) {
  const { getStateFromPath, config } = buildLinkingOptions({ linkPrefix: 'rondel://' });
  return getStateFromPath?.(path, config)?.routes.map(({ name, params }) => ({ name, params }));
}

it('opens a linked form above the tabs', () => {
  expect(listRoutes(`forms/${ID}`)).toEqual([
    { name: 'Tabs' },
    { name: 'Form', params: { submissionId: ID } },
  ]);
});

it('drops the query string of a link', () => {
  expect(listRoutes(`projects/${ID}?tab=unknown`)?.[1]?.params).toEqual({ projectId: ID });
});

it.each(['forms/not-an-id', 'Signature', `forms/${ID}/sign`])('ignores the link %s', path => {
  expect(listRoutes(path)).toBeUndefined();
});
