import { readFile } from 'node:fs/promises'

import { describe, expect, it } from 'vitest'

import {
  createOpenApiDocument,
  OPENAPI_FILE_URL,
} from '../scripts/openapi-document.js'

describe('openapi.json', () => {
  it('is current (otherwise run generate:api in the project root)', async () => {
    const committedJson = await readFile(OPENAPI_FILE_URL, 'utf8')

    expect(JSON.parse(committedJson)).toEqual(await createOpenApiDocument())
  })
})
