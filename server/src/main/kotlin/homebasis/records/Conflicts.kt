package homebasis.records

import com.fasterxml.jackson.databind.node.ObjectNode
import homebasis.http.json
import java.util.UUID

/** Its id is the loser's `changeId`, so the same conflict raised again after a restore is the same row. */
fun conflictKeeping(loser: Row, propertyId: UUID): Row = Row(
    Table.CONFLICTS,
    json.createObjectNode()
        .put("id", "${loser.changeId}")
        .put("propertyId", "$propertyId")
        .put("format", loser.fields["format"].intValue())
        .put("changeId", "${UUID.randomUUID()}")
        .putNull("replaces")
        .put("updatedAt", serverTime())
        .put("deleted", false)
        .put("rowTable", loser.table.jsonName)
        .put("rowId", "${loser.id}")
        .set("loser", loser.fields),
)

/** The row that a conflict is about. */
val Row.subject: RowKey get() = RowKey(checkNotNull(Table.named(fields["rowTable"].textValue())), uuid("rowId"))

val Row.loser: ObjectNode get() = fields["loser"] as ObjectNode

/** The conflict closed, and its copy of the loser gone. */
fun Row.closedAndBlank(): Row = tombstone().apply { loser.removeAll() }
