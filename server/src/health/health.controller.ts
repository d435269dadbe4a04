import { Controller, Get } from '@nestjs/common'
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger'
import { SkipThrottle } from '@nestjs/throttler'
import { z } from 'zod'

const healthSchema = z
  .object({ status: z.literal('ok') })
  .meta({ id: 'Health' })

@Controller('health')
export class HealthController {
  @Get()
  @SkipThrottle()
  @ApiOperation({ summary: 'Report that the server accepts requests' })
  @ApiOkResponse({ standardSchema: healthSchema })
  getHealth(): z.infer<typeof healthSchema> {
    return { status: 'ok' }
  }
}
