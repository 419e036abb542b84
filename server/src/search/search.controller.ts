import { Controller, Get, Param, Query } from '@nestjs/common';
import type { RecordSet } from '@rondel/domain';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import { type IdParams, idParamsSchema } from '../http/primitives.js';
import { Returns } from '../http/responses.js';
import { recordSetSchema } from '../records/record-set.schemas.js';
import {
  type SearchQuery,
  searchQuerySchema,
  type SearchResults,
  searchResultsSchema,
} from './search.schemas.js';
import { SearchService } from './search.service.js';

/** The whole history of the caller's projects, including the forms that have left the phone. */
@Controller()
@Access('user')
export class SearchController {
  constructor(private readonly searchService: SearchService) {}

  @Get('search')
  @Returns(searchResultsSchema)
  async searchSubmissions(
    @CurrentCaller() caller: Caller,
    @Query({ schema: searchQuerySchema }) query: SearchQuery,
  ): Promise<SearchResults> {
    return { items: await this.searchService.searchSubmissions(caller, query) };
  }

  @Get('submissions/:id')
  @Returns(recordSetSchema)
  getSubmissionRecords(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<RecordSet> {
    return this.searchService.getSubmissionRecords(caller, id);
  }
}
