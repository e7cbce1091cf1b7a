import type { Scene, SceneContext } from '../scene';

const route = { name: 'PlaceSearch' } as const;

function typeQuery({ page }: SceneContext, text: string): Promise<void> {
  return page.getByRole('searchbox').fill(text);
}

async function searchFor(context: SceneContext, text: string, expectedText: string): Promise<void> {
  await typeQuery(context, text);
  await context.page.getByText(expectedText).first().waitFor();
}

export const scenes: Scene[] = [
  { name: 'blank', route },
  {
    name: 'results',
    isMain: true,
    route,
    run: (context) => searchFor(context, context.language === 'ja' ? 'しん' : 'shin', '新宿'),
  },
  {
    name: 'recent',
    isMain: true,
    route,
    async run(context) {
      for (const name of ['鎌倉', '梅田', '下北沢']) {
        await typeQuery(context, name);
        await context.page.getByRole('button', { name }).first().click();
        await context.waitUntilIdle();
        await context.launch({ route });
      }
    },
  },
  {
    name: 'no-match',
    route,
    run: (context) => searchFor(context, 'zzzz', context.t('noMatch', { ns: 'place-search' })),
  },
  {
    name: 'unavailable',
    route,
    prepare: (app) => app.failRequests('GET /places'),
    run: (context) => searchFor(context, '渋谷', context.t('unavailable', { ns: 'place-search' })),
  },
  { name: 'denied', isMain: true, route, permission: 'denied' },
];
