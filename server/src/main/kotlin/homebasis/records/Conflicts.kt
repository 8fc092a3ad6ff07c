package homebasis.records

import com.fasterxml.jackson.databind.node.ObjectNode
import homebasis.http.json
import java.util.UUID

/** The id is the `changeId` of [loser], so a conflict that recurs after a restore maps to the same row. */
fun createConflict(loser: Row, propertyId: UUID): Row = Row(
    Table.CONFLICTS,
    json.createObjectNode()
        .put("id", "${loser.changeId}")
        .put("propertyId", "$propertyId")
        .put("format", loser.fields["format"].intValue())
        .put("changeId", "${UUID.randomUUID()}")
        .putNull("replaces")
        .put("updatedAt", getServerTime())
        .put("deleted", false)
        .put("rowTable", loser.table.jsonName)
        .put("rowId", "${loser.id}")
        .set("loser", loser.fields),
)

/** The key of the row that this conflict refers to. */
val Row.targetKey: RowKey get() = RowKey(
    checkNotNull(Table.findByJsonName(fields["rowTable"].textValue())),
    getUuid("rowId"),
)

val Row.loser: ObjectNode get() = fields["loser"] as ObjectNode

/** The conflict's tombstone, with an empty `loser`. */
fun Row.toClosedConflict(): Row = toTombstone().apply { loser.removeAll() }
