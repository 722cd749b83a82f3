import { normalizeText } from '../../search/searchText';
import { ImportError } from '../importError';
import type { FieldRole } from '../passwords/sourceRecord';

/** An `ignored` column holds the source's bookkeeping, or is read by its dialect. */
export type ColumnRole =
  FieldRole | 'title' | 'notes' | 'category' | 'favorite' | 'createdAt' | 'updatedAt' | 'ignored';

/** Header names, normalized, by role. */
export type ColumnNames = Partial<Record<ColumnRole, readonly string[]>>;

export const ASSIGNABLE_FIELDS = [
  'title',
  'url',
  'username',
  'password',
  'otp',
  'notes',
  'category',
] as const;

export type AssignableField = (typeof ASSIGNABLE_FIELDS)[number];

export interface ColumnAssignment {
  hasHeaderRow: boolean;
  /** By column index. A column with null is kept as a custom field. */
  fields: (AssignableField | null)[];
}

export class ColumnsRequiredError extends ImportError {
  /** @param sampleRows The first rows of the table, which the user assigns the columns by. */
  constructor(readonly sampleRows: readonly string[][]) {
    super('columnsRequired', 'no row is a header with a password column and a title, URL or username column');
  }
}

export function normalizeHeader(header: string): string {
  return normalizeText(header).replace(/[\s_\-.:()/*'"]/g, '');
}

const COMMON_COLUMN_NAMES: ColumnNames = {
  title: splitNames(`title, name, item name, entry, account, account name, service, site name, title or name,
    titel, titre, nom, título, nombre, nome, название, имя, العنوان, الاسم, नाम, タイトル, 名前, 名称, 标题`),
  url: splitNames(`url, urls, uri, website, websites, website address, website url, web address, site, site url,
    link, login uri, login url, hostname, origin, webseite, site web, sitio web, сайт, الموقع, वेबसाइट, 网址, 网站`),
  username: splitNames(`username, user, user id, login, login name, login id, login username, benutzername,
    benutzer, identifiant, nom d'utilisateur, utilisateur, usuario, nombre de usuario, nome de usuário, логин,
    имя пользователя, اسم المستخدم, उपयोगकर्ता नाम, ユーザー名, 用户名`),
  email: splitNames('email, email address, mail, correo, courriel'),
  password:
    splitNames(`password, passwords, pass, pwd, pw, passwd, passphrase, login password, passwort, kennwort,
    mot de passe, contraseña, senha, пароль, كلمة المرور, पासवर्ड, パスワード, 密码`),
  otp: splitNames(`otp, totp, otp auth, otp url, otp secret, totp secret, login totp, one-time password, 2fa,
    two factor secret, authenticator key`),
  notes:
    splitNames(`notes, note, notes plain, comment, comments, extra, memo, description, notizen, remarques,
    notas, заметки, ملاحظات, メモ, 备注`),
  category: splitNames(`category, folder, group, grouping, collections, vault, ordner, kategorie, dossier,
    catégorie, carpeta, categoría, pasta, папка`),
  favorite: splitNames('favorite, favourite, fav'),
};

/** Turns a comma-separated list of header spellings into normalized names. */
export function splitNames(list: string): string[] {
  return list.split(',').map(normalizeHeader);
}

/** `dialectNames` take precedence over the names that every CSV file shares. */
export function getColumnRole(normalizedHeader: string, dialectNames: ColumnNames = {}): ColumnRole | null {
  const entries = [...Object.entries(dialectNames), ...Object.entries(COMMON_COLUMN_NAMES)];
  return (
    (entries.find(([, names]) => names.includes(normalizedHeader))?.[0] as ColumnRole | undefined) ?? null
  );
}

/** The first row counts as a header when it has a known column name; otherwise it is kept as a record. */
export function suggestAssignment(firstRow: readonly string[]): ColumnAssignment {
  const roles = firstRow.map((cell) => getColumnRole(normalizeHeader(cell)));
  const fields = roles.map((role) => ASSIGNABLE_FIELDS.find((field) => field === role) ?? null);
  return { hasHeaderRow: fields.some((field) => field !== null), fields };
}

/** Gives `field` to one column, and takes it from the column that had it. */
export function assignField(
  assignment: ColumnAssignment,
  columnIndex: number,
  field: AssignableField | null,
): ColumnAssignment {
  const fields = assignment.fields.map((previousField) => (previousField === field ? null : previousField));
  fields[columnIndex] = field;
  return { ...assignment, fields };
}

/** Without one of these, the entries would have no name to be found by. */
export function hasNameColumn({ fields }: ColumnAssignment): boolean {
  return fields.some((field) => field === 'title' || field === 'url' || field === 'username');
}
