import type { ProductInput } from '@/domain/product';

/** Products with this prefix are ordered but left out of the master. */
export const UNREGISTERED_CODE_PREFIX = 'A-';

export const WHOLESALE_PRODUCTS: ProductInput[] = [
  { code: 'D-101', name: '和風ドレッシング 1L', unitPrice: 820 },
  { code: 'S-220', name: '業務用しょうゆ 1.8L', unitPrice: 600 },
  { code: 'A-01', name: 'ゆずぽん酢', unitPrice: 1200 },
  { code: 'O-310', name: 'ごま油', unitPrice: 1480 },
  { code: 'S-240', name: '白だし', unitPrice: 780 },
  { code: 'V-110', name: '米酢', unitPrice: 460 },
  { code: 'S-260', name: '本みりん', unitPrice: 890 },
  { code: 'D-102', name: 'ごまドレッシング 1L', unitPrice: 880 },
  { code: 'D-103', name: 'シーザードレッシング 1L', unitPrice: 940 },
  { code: 'D-120', name: 'マヨネーズ 1kg', unitPrice: 720 },
  { code: 'S-221', name: 'うすくちしょうゆ 1.8L', unitPrice: 640 },
  { code: 'S-230', name: '信州みそ 2kg', unitPrice: 1150 },
  { code: 'S-245', name: 'めんつゆ 1.8L', unitPrice: 830 },
  { code: 'S-265', name: '料理酒 1.8L', unitPrice: 420 },
  { code: 'A-02', name: '塩こうじ 500g', unitPrice: 540 },
  { code: 'O-300', name: 'サラダ油 一斗缶', unitPrice: 5800 },
  { code: 'O-320', name: 'オリーブオイル 1L', unitPrice: 2380 },
  { code: 'V-120', name: 'すし酢 1.8L', unitPrice: 690 },
  { code: 'C-410', name: 'ホールトマト 2.5kg', unitPrice: 760 },
  { code: 'C-420', name: 'ツナフレーク 1kg', unitPrice: 1620 },
  { code: 'C-430', name: 'スイートコーン 1号缶', unitPrice: 980 },
  { code: 'F-510', name: '薄力粉 10kg', unitPrice: 2650 },
  { code: 'F-520', name: 'パン粉 2kg', unitPrice: 840 },
  { code: 'F-530', name: '片栗粉 1kg', unitPrice: 430 },
  { code: 'F-540', name: '上白糖 5kg', unitPrice: 1350 },
  { code: 'F-550', name: 'スパゲッティ 4kg', unitPrice: 1780 },
  { code: 'A-03', name: '瀬戸内レモンソース', unitPrice: 960 },
  { code: 'K-610', name: '花かつお 500g', unitPrice: 1950 },
  { code: 'K-620', name: '日高昆布 500g', unitPrice: 3200 },
  { code: 'K-630', name: '焼きのり 100枚', unitPrice: 2900 },
  { code: 'K-640', name: 'いりごま 1kg', unitPrice: 1080 },
  { code: 'S-270', name: '中濃ソース 1.8L', unitPrice: 710 },
  { code: 'S-275', name: 'ケチャップ 3kg', unitPrice: 1120 },
  { code: 'S-280', name: '焼肉のたれ 2kg', unitPrice: 1390 },
  { code: 'S-290', name: 'カレーフレーク 1kg', unitPrice: 1040 },
  { code: 'G-900', name: '調味料ギフトセット', unitPrice: 3000 },
];

export const SALE_NOTES = ['午前中に納品。', '次回の定期便と一緒に納品。', '請求書は本店へ送付。'];
export const RETURN_NOTES = ['配送中の破損のため。', '発注違いのため引き取り。', '賞味期限が近いため。'];
export const LINE_DESCRIPTIONS = ['ケース納品', 'バラ', '特売用'];
