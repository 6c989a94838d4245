import type { lock as source } from '../en/lock';
import type { Translation } from '../types';

export const lock: Translation<typeof source> = {
  title: 'ロック',
  enable: 'アプリをロック',
  enabled: 'ロックをオンにしました。起動時と、アプリを1分以上離れたときにロックされます。',
  disable: 'ロックをオフにする',
  disabled: 'ロックをオフにしました',
  setPasscode: 'パスコードを設定',
  changePasscode: 'パスコードを変更',
  passcodeChanged: 'パスコードを変更しました',
  enterPasscode: 'パスコードを入力',
  enterCurrentPasscode: '現在のパスコードを入力',
  enterNewPasscode: '4〜6桁の数字を入力',
  confirmPasscode: 'もう一度入力',
  recoveryWarning:
    'パスコードを忘れると再発行できません。アプリを入れ直し、バックアップから復元する必要があります。',
  next: '次へ',
  mismatch: 'パスコードが一致しません。\n最初から入力してください。',
  wrongPasscode: 'パスコードが違います。',
  lockout_one: '続けて間違えたため入力できません。\nあと{{count, number}}秒お待ちください。',
  lockout_other: '続けて間違えたため入力できません。\nあと{{count, number}}秒お待ちください。',
  enteredDigits_one: '{{count, number}}桁入力済み',
  enteredDigits_other: '{{count, number}}桁入力済み',
  deleteDigit: '1文字削除',
  biometricPrompt: '本人確認',
  usePasscode: 'パスコードを使う',
  biometrics: {
    face: '顔認証を使う',
    fingerprint: '指紋認証を使う',
  },
};
