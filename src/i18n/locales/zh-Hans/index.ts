import audit from './audit.json';
import authenticator from './authenticator.json';
import backup from './backup.json';
import common from './common.json';
import exportText from './export.json';
import notes from './notes.json';
import passwords from './passwords.json';
import search from './search.json';
import settings from './settings.json';
import tasks from './tasks.json';
import transfer from './transfer.json';
import vault from './vault.json';

export default {
  audit,
  authenticator,
  backup,
  common,
  export: exportText,
  notes,
  passwords,
  search,
  settings,
  tasks,
  transfer,
  vault,
};
