import { Module } from '@nestjs/common'

import { DictionaryController } from './dictionary.controller.js'
import { DictionaryService } from './dictionary.service.js'

@Module({ controllers: [DictionaryController], providers: [DictionaryService] })
export class DictionaryModule {}
