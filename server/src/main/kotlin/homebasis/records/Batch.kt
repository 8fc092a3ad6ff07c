package homebasis.records

import com.fasterxml.jackson.databind.JsonNode
import com.fasterxml.jackson.databind.node.ObjectNode
import homebasis.http.invalid
import homebasis.http.text
import homebasis.http.tooLarge
import java.util.UUID

private const val MAX_CHANGES = 2_000

/** Above the largest real row. A conflict's copy is the one value that its schema leaves unbounded. */
private const val MAX_LOSER_LENGTH = 128 * 1024

sealed interface Change {
    val changeId: String
}

class ValidChange(override val changeId: String, val row: Row) : Change

class RefusedChange(override val changeId: String, fault: Fault) : Change {
    val field: String = fault.field
    val message: String = fault.message
}

/** The body of a PUT. An invalid row is refused by itself, unless it lacks even a `changeId` to refuse it by. */
class Batch(body: ObjectNode, propertyId: UUID, private val validator: RowValidator) {
    private val ownerId = "$propertyId"

    val cursor: String? = if (body.hasNonNull("cursor")) body.text("cursor") else null

    val changes: List<Change> = body.path("changes").run {
        if (!isArray) throw invalid("changes", "Send changes as a list.")
        if (size() > MAX_CHANGES) throw tooLarge("Send at most $MAX_CHANGES changes at once.", "changes")
        mapIndexed(::read)
    }

    private fun read(index: Int, change: JsonNode): Change {
        val fields = change.path("row")
        val changeId = fields.path("changeId").textValue()
            ?: throw invalid("changes.$index.row.changeId", "Every change needs a row with a changeId.")
        val table = Table.named(change.path("table").textValue())
            ?: return RefusedChange(changeId, fieldFault("table", "is not one of a property's tables"))
        return faultIn(table, fields)?.let { RefusedChange(changeId, it) }
            ?: ValidChange(changeId, Row(table, fields as ObjectNode))
    }

    private fun faultIn(table: Table, fields: JsonNode): Fault? {
        val erased = fields.has("erased") && table != Table.CONFLICTS
        val ownerField = if (table == Table.PROPERTIES) "id" else "propertyId"
        return validator.faultIn(if (erased) "erased" else table.jsonName, fields) ?: when {
            fields.path(ownerField).asText(ownerId) != ownerId -> fieldFault(ownerField, "names another property")
            table == Table.CONFLICTS && "${fields["loser"]}".length > MAX_LOSER_LENGTH -> fieldFault("loser", "is too long")
            else -> null
        }
    }

    val namesProperty: Boolean = body["changes"].any { it.path("table").textValue() == Table.PROPERTIES.jsonName }
}
