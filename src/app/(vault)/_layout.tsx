export { VaultLayout as default } from '../../features/shell/VaultLayout';

export const unstable_settings = { anchor: '(tabs)' };
