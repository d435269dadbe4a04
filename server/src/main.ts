import { AppModule } from './app.module.js'
import { createApplication, startApplication } from './application.js'

await startApplication(await createApplication(AppModule.register()))
