import { expect, openApp, test } from '../support/test';

const cityId = 'es-valencia';

const CASES = [
  { language: 'Chinese', query: '有没有服务员的工作？', title: '中餐館請熟手企枱' },
  { language: 'English', query: 'wok chef', title: '誠請炒鍋師傅' },
  { language: 'Spanish', query: 'busco trabajo de niñera', title: '请住家保姆' },
];

for (const { language, query, title } of CASES) {
  test(`a query in ${language} finds a post in the trade's own words`, async ({ page, server }) => {
    await server.createPost({ cityId, category: 'job', jobType: 'other', title });
    await server.createPost({ cityId, category: 'job', jobType: 'other', title: '中餐馆请油锅' });
    await openApp(page, '/browse?category=job', { cityId });

    await page.getByRole('searchbox').fill(query);
    await page.getByRole('searchbox').press('Enter');

    await expect(page.getByRole('link')).toHaveText([new RegExp(title)]);
  });
}
