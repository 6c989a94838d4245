import type { CustomField } from '@/database/schema';
import { normalizeSearchText } from '@/domain/searchText';
import { en } from '@/i18n/en';
import { ja } from '@/i18n/ja';

import {
  defineAliases,
  mapColumnsByAlias,
  normalizeHeader,
  type ColumnAliases,
  type ColumnTarget,
} from './columnMapping';

/** The built-in columns of an exported customer list. Their headers are the form's labels. */
export const EXPORTED_CUSTOMER_FIELDS = [
  'name',
  'kana',
  'status',
  'phone',
  'address',
  'nextVisitDate',
  'visitInterval',
  'notes',
] as const;

// Government open data has this column, which already contains every part of the address.
const COMPLETE_ADDRESS_HEADER = '所在地_連結表記';
const UNQUALIFIED_KANA_HEADERS =
  'ふりがな よみがな よみ 読み 読み仮名 カナ カナ名 カナ名称 kana furigana reading';

export const CUSTOMER_ALIASES: ColumnAliases = [
  defineAliases(
    'name',
    `会社名 企業名 法人名 社名 得意先名 得意先名称 得意先名1 取引先名 取引先名称 商号 屋号 店舗名 店名 事業所名 施設名 会社 勤務先
     company companyname organization organizationname accountname
     顧客名 顧客名称 お客様名 名称 得意先 取引先 顧客 customername customer client 名前 name`,
  ),
  defineAliases('name', '得意先名2 支店名'),
  defineAliases('person', '姓 名字 苗字 lastname familyname surname'),
  defineAliases('person', '名 firstname givenname'),
  defineAliases(
    'person',
    '氏名 お名前 名前 先方担当者 ご担当者 担当者名 担当者 顧客名 fullname contactname contactperson name',
  ),
  defineAliases(
    'kana',
    `会社名フリガナ 会社名カナ 得意先名フリガナ 得意先名カナ 得意先カナ 取引先名カナ 顧客名フリガナ 顧客名カナ 名称カナ ${UNQUALIFIED_KANA_HEADERS}`,
  ),
  defineAliases('personKana', '姓フリガナ 姓カナ セイ'),
  defineAliases('personKana', '名フリガナ 名カナ メイ'),
  defineAliases('personKana', '氏名フリガナ 氏名カナ'),
  defineAliases('status', 'ステータス 取引状況 取引状態 状態 状況 status'),
  defineAliases(
    'phone',
    '会社電話 会社電話番号 TEL会社 代表電話 電話番号 電話 TEL TEL番号 電話番号1 電話1 TEL1 連絡先電話番号 businessphone phone phonenumber telephone',
  ),
  defineAliases('phone', 'TEL直通 直通電話 電話番号2 電話2 TEL2'),
  defineAliases('phone', '携帯電話 携帯電話番号 携帯番号 携帯 mobile mobilephone'),
  defineAliases('address', '都道府県(会社) 都道府県 都道府県名 所在地_都道府県 prefecture'),
  defineAliases('address', '市町村(会社) 市区町村 市区町村名 市町村 市区郡 所在地_市区町村 city'),
  defineAliases('address', '町域 町名 町字 所在地_町字'),
  defineAliases(
    'address',
    `${COMPLETE_ADDRESS_HEADER} 会社住所 住所 ご住所 所在地 住所1 address address1 addressline1`,
  ),
  defineAliases('address', '番地(会社) 番地 町名番地 丁目番地 番地以下 所在地_番地以下 street'),
  defineAliases('address', '住所2 address2 addressline2'),
  defineAliases('address', '住所3'),
  defineAliases('address', '建物名 建物 ビル名 方書 建物名等(方書) building'),
  defineAliases('nextVisitDate', '次回訪問日 次回訪問予定日 次回予定 nextvisitdate nextvisit'),
  defineAliases('visitInterval', '訪問周期 訪問頻度 visitinterval'),
  defineAliases('notes', 'メモ notes note memo'),
  defineAliases('notes', '備考 特記事項 コメント remarks comments comment'),
];

function isExportedList(headers: string[]): boolean {
  return [ja, en].some(({ customers }) =>
    EXPORTED_CUSTOMER_FIELDS.every((field, columnIndex) => headers[columnIndex] === customers.fields[field]),
  );
}

/** Maps columns to the custom fields of the same name. In an exported list, every further column is a custom field. */
function mapCustomFieldColumns(headers: string[], customFields: CustomField[]): ColumnTarget[] {
  const isExported = isExportedList(headers);
  return headers.map((header, columnIndex): ColumnTarget => {
    if (isExported && columnIndex < EXPORTED_CUSTOMER_FIELDS.length) return 'skip';
    const field = customFields.find(
      ({ label }) => normalizeSearchText(label) === normalizeSearchText(header),
    );
    if (field) return `custom:${field.id}`;
    return isExported && header !== '' ? 'newCustomField' : 'skip';
  });
}

/** Returns the automatic target of each column of a customer list. */
export function mapCustomerColumns(headers: string[], customFields: CustomField[]): ColumnTarget[] {
  const targets = mapColumnsByAlias(headers, CUSTOMER_ALIASES, mapCustomFieldColumns(headers, customFields));
  const headerKeys = headers.map(normalizeHeader);
  const completeAddressIndex = headerKeys.indexOf(normalizeHeader(COMPLETE_ADDRESS_HEADER));
  const unqualifiedKanaKeys = new Set<string | undefined>(
    defineAliases('kana', UNQUALIFIED_KANA_HEADERS).headerKeys,
  );

  return targets.map((target, columnIndex) => {
    if (target === 'address' && completeAddressIndex !== -1 && columnIndex !== completeAddressIndex) {
      return 'skip';
    }
    // In "会社名, 氏名, フリガナ" the reading is that of the person.
    const followsPerson = targets[columnIndex - 1] === 'person' && targets.includes('name');
    return target === 'kana' && followsPerson && unqualifiedKanaKeys.has(headerKeys[columnIndex])
      ? 'personKana'
      : target;
  });
}
