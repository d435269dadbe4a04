import * as z from 'zod'

import { type Dictionary, openDictionary } from '@/core'
import type { InterfaceLanguage } from '@/core/settings/languages'

import { FILE_NAMES, getStringsFileName } from '../file-names'
import type { StringTable } from '../protocol/background-api'

/** `apiUrl` is null in a build that was given no server. */
const configSchema = z.object({ apiUrl: z.string().nullable() })
const stringTableSchema = z.record(z.string(), z.string())

function fetchFile(fileName: string): Promise<Response> {
  return fetch(chrome.runtime.getURL(fileName))
}

export async function readApiUrl(): Promise<string | null> {
  const response = await fetchFile(FILE_NAMES.config)
  return configSchema.parse(await response.json()).apiUrl
}

export async function readDictionary(): Promise<Dictionary> {
  const response = await fetchFile(FILE_NAMES.dictionary)
  return openDictionary(new Uint8Array(await response.arrayBuffer()))
}

export async function readStrings(
  language: InterfaceLanguage,
): Promise<StringTable> {
  const response = await fetchFile(getStringsFileName(language))
  return stringTableSchema.parse(await response.json())
}

export async function readStylesheet(): Promise<string> {
  const response = await fetchFile(FILE_NAMES.stylesheet)
  return response.text()
}
