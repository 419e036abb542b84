.filters {
  display: flex;
  flex: 1 1 420px;
  flex-wrap: wrap;
  gap: 8px;
}
.selectFilter {
  flex: 1 1 116px;
}
.searchFilter {
  flex: 1 1 200px;
}
@media (width >= 36em) {
  .selectFilter {
    max-width: 190px;
  }
  .searchFilter {
    max-width: 300px;
  }
}
