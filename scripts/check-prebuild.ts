// Usage: npm run build:assets && tsx scripts/check-prebuild.ts
// Generates both native projects and checks them. It works in a temporary copy,
// because `expo prebuild` rewrites package.json.
import { execFileSync } from 'node:child_process'
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { ANDROID_CHECKS } from './prebuild/android-checks'
import { IOS_CHECKS } from './prebuild/ios-checks'

const EXCLUDED_PATHS = [
  '.git',
  'android',
  'dev',
  'dist',
  'ios',
  'node_modules',
  'screenshots',
  'server',
  'test-results',
]

function prebuildCopy(projectDirectory: string): void {
  cpSync('.', projectDirectory, {
    recursive: true,
    filter: (sourcePath) =>
      !EXCLUDED_PATHS.includes(path.relative('.', sourcePath)),
  })
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
  )
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: projectDirectory,
      stdio: 'inherit',
      // Nothing is signed here, so any team identifier will do.
      env: {
        APPLE_TEAM_ID: 'XXXXXXXXXX',
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  )
}

async function runChecks(): Promise<void> {
  for (const [title, runCheck] of Object.entries({
    ...IOS_CHECKS,
    ...ANDROID_CHECKS,
  })) {
    try {
      await runCheck()
      console.log(`PASS ${title}`)
    } catch (error) {
      console.error(`FAIL ${title}\n`, error)
      process.exitCode = 1
    }
  }
}

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'diandu-prebuild-'))
process.on('exit', () => rmSync(projectDirectory, { recursive: true }))
prebuildCopy(projectDirectory)
process.chdir(projectDirectory)
void runChecks()
