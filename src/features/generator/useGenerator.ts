import { useEffect, useEffectEvent, useState } from 'react';

import { GeneratorPreferences } from '../../core/generator/generatorPreferences';
import type { GeneratedSecret, GeneratorOptions } from '../../core/generator/options';
import { generatePassphrase, loadWordList } from '../../core/generator/passphrase';
import { generatePassword } from '../../core/generator/password';
import { usePorts } from '../shell/appContext';
import { useErrorReporter } from '../shell/useAction';
import { useService } from '../shell/vaultHooks';

/** Generates a new secret whenever an option changes, and remembers the options. */
export function useGenerator() {
  const { crypto } = usePorts();
  const reportError = useErrorReporter();
  const preferences = useService(GeneratorPreferences);
  const [wordList, setWordList] = useState<readonly string[] | null>(null);
  const [{ options, secret }, setResult] = useState(() => createResult(preferences.getOptions(), null));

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

  function changeOptions(changes: Partial<GeneratorOptions>) {
    const nextOptions = { ...options, ...changes };
    setResult(createResult(nextOptions, wordList));
    // The options apply whether or not they can be remembered.
    preferences.saveOptions(nextOptions).catch(() => undefined);
  }

  return {
    options,
    secret,
    changeOptions,
    regenerateSecret: () => setResult(createResult(options, wordList)),
  };
}
