package homebasis.records

import com.fasterxml.jackson.databind.JsonNode
import com.fasterxml.jackson.databind.node.ObjectNode
import homebasis.http.InvalidFieldException
import homebasis.http.RequestTooLargeException
import homebasis.http.requireText
import java.util.UUID

private const val MAX_CHANGES = 2_000

/** Larger than any valid row. A conflict's `loser` is the only value that the schemas leave unbounded. */
private const val MAX_LOSER_LENGTH = 128 * 1024

sealed interface Change {
    val changeId: String
}

class ValidChange(override val changeId: String, val row: Row) : Change

class RefusedChange(override val changeId: String, error: FieldError) : Change {
    val field: String = error.field
    val message: String = error.message
}

/** The body of a PUT. An invalid row is refused individually. A row without a `changeId` fails the request. */
class Batch(body: ObjectNode, propertyId: UUID, private val validator: RowValidator) {
    private val expectedPropertyId = "$propertyId"

    val cursor: String? = if (body.hasNonNull("cursor")) body.requireText("cursor") else null

    val changes: List<Change> = body.path("changes").run {
        if (!isArray) throw InvalidFieldException("changes", "Send changes as a list.")
        if (size() > MAX_CHANGES) {
            throw RequestTooLargeException("Send at most $MAX_CHANGES changes at once.", "changes")
        }
        mapIndexed(::parseChange)
    }

    val hasPropertyChange: Boolean = body["changes"].any { it.path("table").textValue() == Table.PROPERTIES.jsonName }

    private fun parseChange(index: Int, change: JsonNode): Change {
        val fields = change.path("row")
        val changeId = fields.path("changeId").textValue()
            ?: throw InvalidFieldException("changes.$index.row.changeId", "Every change needs a row with a changeId.")
        val table = Table.findByJsonName(change.path("table").textValue())
            ?: return RefusedChange(changeId, createFieldError("table", "is not one of a property's tables"))
        return validateChange(table, fields)?.let { RefusedChange(changeId, it) }
            ?: ValidChange(changeId, Row(table, fields as ObjectNode))
    }

    private fun validateChange(table: Table, fields: JsonNode): FieldError? {
        val schemaName = if (fields.has("erased") && table != Table.CONFLICTS) "erased" else table.jsonName
        validator.validateRow(schemaName, fields)?.let { return it }

        // An erased child row has no `propertyId`.
        val propertyIdField = if (table == Table.PROPERTIES) "id" else "propertyId"
        if (fields.has(propertyIdField) && fields[propertyIdField].textValue() != expectedPropertyId) {
            return createFieldError(propertyIdField, "names another property")
        }
        val isLoserTooLong = table == Table.CONFLICTS && "${fields["loser"]}".length > MAX_LOSER_LENGTH
        return if (isLoserTooLong) createFieldError("loser", "is too long") else null
    }
}
