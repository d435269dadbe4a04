import { createApplication, startApplication } from '../src/application.js'
import { DevModule } from './dev.module.js'

const app = await createApplication(DevModule.register(process.env), {
  // Nest's list of routes would scroll Expo's QR code off the shared terminal.
  logger: ['fatal', 'error', 'warn'],
})
// The browser preview is served from another port.
app.enableCors()
await startApplication(app)
