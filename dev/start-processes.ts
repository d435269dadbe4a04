// Runs the server's dev entry beside Expo. Expo keeps the terminal, so its QR
// code and keys work. When either process ends, so does the other.
import { spawn } from 'node:child_process'
import { existsSync } from 'node:fs'

if (!existsSync('server/node_modules')) {
  console.error('Server packages are missing. Run: npm ci --prefix server')
  process.exit(1)
}

const server = spawn('npm', ['run', 'start:dev', '--prefix', 'server'], {
  stdio: ['ignore', 'inherit', 'inherit'],
})
const expo = spawn(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    ...['start', 'dev', '--dev-client'],
    ...process.argv.slice(2),
  ],
  { stdio: 'inherit' },
)

function stopProcesses(): void {
  server.kill()
  expo.kill()
}

for (const child of [server, expo]) {
  child.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0
    stopProcesses()
  })
}
process.on('SIGINT', stopProcesses)
process.on('SIGTERM', stopProcesses)
