package homebasis.records

import com.fasterxml.jackson.databind.node.ObjectNode
import homebasis.database.getUuid
import homebasis.database.selectList
import homebasis.http.json
import org.jdbi.v3.core.Handle
import java.io.OutputStream
import java.util.UUID

private const val ROWS_PER_FETCH = 500

class StoredRow(val propertyId: UUID, val row: Row)

/** The select list for each SQL table, whose alias must be `stored`. */
private val SELECTIONS: Map<String, String> = Table.entries.associate { table ->
    val childRowsSql = table.childTable?.run {
        """
        (SELECT coalesce(json_agg(${columns.buildJsonSql("line")} ORDER BY position), '[]') FROM $sqlName line
         WHERE line.$parentColumn = stored.id AND line.user_id = stored.user_id) AS "$field"
        """
    }
    table.sqlName to
        "'${table.jsonName}' AS row_table, property_id, ${table.columns.buildJsonSql("stored", childRowsSql)} AS body"
} + (ERASED_ROWS to "row_table, property_id, ${ERASED_COLUMNS.buildJsonSql("stored", "true AS erased")} AS body")

private val CHANGED_ROWS = SELECTIONS.entries.joinToString(" UNION ALL ", postfix = " ORDER BY row_table") {
    "SELECT ${it.value} FROM ${it.key} stored WHERE property_id = :property AND user_id = :user AND revision > :since"
}

/** The current versions of [keys], erased rows included, and the conflicts that refer to them. */
fun Handle.readRows(userId: UUID, keys: Set<RowKey>): List<StoredRow> {
    val allIds = keys.map(RowKey::id).distinct()
    val lookups = keys.groupBy({ it.table.sqlName }, RowKey::id).toSortedMap().map { Triple(it.key, "id", it.value) } +
        Triple(ERASED_ROWS, "id", allIds) + Triple(Table.CONFLICTS.sqlName, "row_id", allIds)
    // Filtering by user outside the lookup leaves the planner only the index that starts with `column`.
    val statement = lookups.joinToString(" UNION ALL ") { (table, column) ->
        "SELECT ${SELECTIONS[table]} FROM ${buildLookupSql("$table WHERE $column = lookup_id")} WHERE user_id = ?"
    }
    val values = lookups.flatMap { (_, _, ids) -> listOf<Any>(ids.toTypedArray(), userId) }
    return selectList(statement, *values.toTypedArray()) {
        val table = checkNotNull(Table.findByJsonName(getString("row_table")))
        StoredRow(getUuid("property_id"), Row(table, json.readTree(getString("body")) as ObjectNode))
    }
}

/** Writes `{"expenses": [...], ...}` with the rows changed after a revision. Tables with none are left out. */
fun Handle.writeChangedRows(property: PropertyKey, sinceRevision: Long, output: OutputStream) {
    var openTable: String? = null
    createQuery(CHANGED_ROWS)
        .bind("property", property.propertyId)
        .bind("user", property.userId)
        .bind("since", sinceRevision)
        .setFetchSize(ROWS_PER_FETCH)
        .map { result, _ -> result.getString("row_table") to result.getBytes("body") }
        .useIterator<RuntimeException> { rows ->
            for ((table, body) in rows) {
                val separator = when (openTable) {
                    table -> ","
                    null -> """{"$table":["""
                    else -> """],"$table":["""
                }
                output.write(separator.toByteArray())
                output.write(body)
                openTable = table
            }
        }
    output.write((if (openTable == null) "{}" else "]}").toByteArray())
}
