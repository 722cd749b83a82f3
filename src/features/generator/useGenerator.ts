import { useEffect, useEffectEvent, useState } from 'react';

import {
  type GeneratedSecret,
  type GeneratorOptions,
  generatorOptionsSetting,
} from '../../core/generator/options';
import { generatePassphrase, loadWordList } from '../../core/generator/passphrase';
import { generatePassword } from '../../core/generator/password';
import { usePorts } from '../shell/appContext';
import { useErrorReporter } from '../shell/useAction';
import { useFlushHandler, useSetting } from '../shell/vaultHooks';

/** Generates a new secret whenever an option changes, and stores the options when the generator closes. */
export function useGenerator() {
  const { crypto } = usePorts();
  const reportError = useErrorReporter();
  const [storedOptions, storeOptions] = useSetting(generatorOptionsSetting);
  const [wordList, setWordList] = useState<readonly string[] | null>(null);
  const [{ options, secret }, setResult] = useState(() => createResult(storedOptions, null));

  /** `secret` is null while the word list loads and when every character set is off. */
  function createResult(nextOptions: GeneratorOptions, words: readonly string[] | null) {
    const nextSecret: GeneratedSecret | null =
      nextOptions.mode === 'password'
        ? generatePassword(nextOptions, crypto)
        : words && generatePassphrase(nextOptions, words, crypto);
    return { options: nextOptions, secret: nextSecret };
  }

  const handleWordList = useEffectEvent((words: readonly string[]) => {
    setWordList(words);
    if (options.mode === 'passphrase') setResult(createResult(options, words));
  });
  const needsWordList = options.mode === 'passphrase' && !wordList;
  useEffect(() => {
    if (needsWordList) loadWordList().then((words) => handleWordList(words), reportError);
  }, [needsWordList, reportError]);

  // Remembering the options is best effort, and one write replaces one for each step of the slider.
  async function rememberOptions() {
    if (options !== storedOptions) await storeOptions(options).catch(() => undefined);
  }
  const handleClose = useEffectEvent(rememberOptions);
  useEffect(() => () => void handleClose(), []);
  useFlushHandler(rememberOptions);

  return {
    options,
    secret,
    regenerateSecret: () => setResult(createResult(options, wordList)),
    changeOptions: (changes: Partial<GeneratorOptions>) =>
      setResult(createResult({ ...options, ...changes }, wordList)),
  };
}
