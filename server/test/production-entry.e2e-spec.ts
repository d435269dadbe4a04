import { execFile } from 'node:child_process'
import { cp, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'

import { afterAll, beforeAll, describe, expect, it } from 'vitest'

import {
  replyWithAudio,
  startFakeEngine,
  withholdResponse,
} from './support/fake-engine.js'
import {
  SERVER_DIRECTORY,
  startServerProcess,
} from './support/server-process.js'
import { createTemporaryDirectory } from './support/temporary-directory.js'

// Building a copy without dev/ proves that production imports none of it.
const RELEASE_PATHS = [
  'src',
  'migrations',
  'package.json',
  'tsconfig.json',
  'tsconfig.source.json',
  'tsconfig.build.json',
]

const runProcess = promisify(execFile)
let releaseDirectory: string

function runScript(scriptArguments: string[], variables = {}) {
  return runProcess('npm', ['run', '--silent', ...scriptArguments], {
    cwd: releaseDirectory,
    env: { ...process.env, ...variables },
  })
}

function startProduction(variables = {}, cwd = releaseDirectory) {
  return startServerProcess([join(releaseDirectory, 'dist/main.js')], {
    cwd,
    variables,
  })
}

beforeAll(async () => {
  releaseDirectory = await mkdtemp(join(tmpdir(), 'diandu-release-'))
  for (const path of RELEASE_PATHS) {
    await cp(join(SERVER_DIRECTORY, path), join(releaseDirectory, path), {
      recursive: true,
    })
  }
  await symlink(
    join(SERVER_DIRECTORY, 'node_modules'),
    join(releaseDirectory, 'node_modules'),
  )
  await runScript(['build'])
})

afterAll(() => rm(releaseDirectory, { recursive: true }))

describe('production entry', () => {
  it('refuses the stand-in order ID OK123', async () => {
    const { postVerification } = await startProduction()

    expect((await postVerification('OK123')).body).toEqual({ active: false })
  })

  it('has no dev route', async () => {
    const { http } = await startProduction()

    expect((await http.get('/dev/speech')).status).toBe(404)
  })

  it('does not enable CORS', async () => {
    const { http } = await startProduction()

    const response = await http
      .get('/health')
      .set('Origin', 'https://example.test')

    expect(response.headers).not.toHaveProperty('access-control-allow-origin')
  })

  it('reads .env in the working directory', async () => {
    const directory = createTemporaryDirectory()
    await writeFile(join(directory, '.env'), 'RATE_LIMIT_TTS=77\n')
    const { postSpeech } = await startProduction({}, directory)

    expect((await postSpeech()).headers['x-ratelimit-limit']).toBe('77')
  })

  it('exits with a message that names an invalid variable', async () => {
    await expect(
      runScript(['start:prod'], { PORT: 'http' }),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('at PORT'),
    })
  })

  it('completes a request in progress on SIGTERM, then exits', async () => {
    const engine = await startFakeEngine(withholdResponse)
    const server = await startProduction({ KOKORO_BASE_URL: engine.baseUrl })
    const status = server.postSpeech().then((response) => response.status)
    const call = await engine.waitForCall()
    const isListening = () =>
      server.http.get('/health').then(
        () => true,
        () => false,
      )

    server.child.kill('SIGTERM')
    await expect.poll(isListening).toBe(false)
    replyWithAudio()(call.response)

    expect(await status).toBe(200)
    expect(await server.exitCode).toBe(0)
  })
})

describe('npm run orders', () => {
  it('activates an order while the server runs', async () => {
    const { databasePath, postVerification } = await startProduction()

    await runScript(['orders', '--', 'add', 'MK5TTTVWJH'], {
      DATABASE_PATH: databasePath,
    })

    expect((await postVerification('MK5TTTVWJH')).body).toEqual({
      active: true,
    })
  })

  it('exits with code 1 and names a missing file', async () => {
    const result = runScript(['orders', '--', 'import', 'missing.txt'], {
      DATABASE_PATH: ':memory:',
    })

    await expect(result).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('missing.txt'),
    })
  })
})
