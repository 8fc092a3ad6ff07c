package homebasis.records

import com.fasterxml.jackson.databind.JsonNode
import com.networknt.schema.Error
import com.networknt.schema.SchemaRegistry
import com.networknt.schema.SpecificationVersion
import jakarta.inject.Singleton

/** A validation error. [field] is a path, like `closingCosts.0.amountCents`. */
data class FieldError(val field: String, val message: String)

fun createFieldError(field: String, problem: String): FieldError =
    FieldError(field, "The server refused this: $field $problem.")

@Singleton
class RowValidator {
    private val registry = SchemaRegistry.withDefaultDialect(SpecificationVersion.DRAFT_2020_12)
    private val schemas = ROW_SCHEMAS.properties().associate { (name, schema) ->
        name to registry.getSchema(schema).apply { initializeValidators() }
    }

    /** Validates [row] against a schema in row-schemas.json. Returns null if it is valid. */
    fun validateRow(schemaName: String, row: JsonNode): FieldError? {
        if (!row.isObject) return createFieldError("row", "must be an object")
        findUnstorablePath(row)?.let { path ->
            return createFieldError(path.joinToString("."), "holds a value that cannot be stored")
        }
        val errors = schemas.getValue(schemaName).validate(row)
        // A nullable object reports an error for each of its branches. The deepest one names the invalid field.
        val mostSpecificError = errors.maxByOrNull { getErrorPath(it).size }
        return mostSpecificError?.let { createFieldError(getErrorPath(it).joinToString("."), describeError(it)) }
    }

    private fun getErrorPath(error: Error): List<Any> =
        List(error.instanceLocation.nameCount, error.instanceLocation::getElement) + listOfNotNull(error.property)

    private fun describeError(error: Error): String = when (error.keyword) {
        "required" -> "is missing"
        "additionalProperties" -> "is not a field that it knows"
        "minLength" -> "is empty"
        "maxLength", "maxItems" -> "is too long"
        "minimum", "maximum" -> "is out of range"
        else -> "is not valid"
    }

    /** Finds a value that PostgreSQL rejects: a NUL, an unpaired surrogate, an infinite number or the year zero. */
    private fun findUnstorablePath(node: JsonNode): List<Any>? = when {
        node.isTextual -> emptyList<Any>().takeUnless { isStorable(node.textValue()) }

        node.isNumber -> emptyList<Any>().takeUnless { node.doubleValue().isFinite() }

        node.isArray -> node.withIndex().firstNotNullOfOrNull { (index, item) ->
            findUnstorablePath(item)?.let { listOf(index) + it }
        }

        else -> node.properties().firstNotNullOfOrNull { (name, value) ->
            val yearZero = isInstant(name) && value.asText().startsWith("0000")
            if (yearZero || !isStorable(name)) listOf(name) else findUnstorablePath(value)?.let { listOf(name) + it }
        }
    }

    private fun isStorable(text: String): Boolean =
        '\u0000' !in text && (text.none(Char::isSurrogate) || Charsets.UTF_8.newEncoder().canEncode(text))
}
