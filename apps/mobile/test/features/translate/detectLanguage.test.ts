import { detectLanguage } from '@/features/translate/detectLanguage';

test.each([
  ['法拉盛 Main St 单间出租，近 Sky View Mall', 'zh'],
  ['小林の二手小铺清仓', 'zh'],
  ['Sunny room near the 7 train, 法拉盛', 'en'],
  ['iPhone 13 Pro', 'en'],
  ['Alquilo habitación en Usera', 'es'],
  ['Je cherche une chambre à Belleville', 'fr'],
  ['Cerco una camera in affitto', 'it'],
  ['Procuro quarto em Lisboa', 'pt'],
  ['Suche ein Zimmer mit Balkon', 'de'],
  ['部屋を探しています', 'ja'],
  ['방을 찾고 있어요', 'ko'],
])('%s is %s', (text, expected) => {
  expect(detectLanguage(text)).toBe(expected);
});
