package homebasis.records

import homebasis.support.TestProperty
import homebasis.support.buildFile
import homebasis.support.refusedFields
import homebasis.support.sharedServer
import io.kotest.core.spec.style.FunSpec
import io.kotest.matchers.collections.shouldBeEmpty
import io.kotest.matchers.shouldBe

class LimitsTest : FunSpec({
    val gibibyte = 1024L * 1024 * 1024

    fun createPropertyWithUsage(rowCount: Int = 1, documentBytes: Long = 0): TestProperty {
        val property = sharedServer.signUp().createProperty()
        val sql = "UPDATE property_revisions SET row_count = ?, document_bytes = ? WHERE property_id = ?::uuid"
        sharedServer.executeSql(sql, rowCount, documentBytes, property.row.id)
        return property
    }

    test("a batch holds at most 2,000 changes") {
        val property = sharedServer.signUp().createProperty()
        val rows = Array(2_000) { property.buildChild("projects") }

        property.pushRows(*rows, property.buildChild("projects")).shouldHaveError(413, "too_large", "changes")
        property.pushRows(*rows).body["accepted"].size() shouldBe 2_000
    }

    test("a batch's body is at most 8 MB") {
        val property = sharedServer.signUp().createProperty()
        val route = "PUT ${property.recordsPath}"
        val body = """{"changes":[]}""".padEnd(8 * 1024 * 1024).toByteArray()
        val client = property.client.withHeader("Content-Type", "application/json")

        client.sendRequest(route, body).shouldHaveStatus(200)
        client.openRequest(route, "Content-Length" to body.size + 1).readStatus() shouldBe 413
    }

    test("an account request's body is at most 16 kB") {
        val user = sharedServer.signUp()

        for (path in listOf("/auth/sign-in", "/account/password")) {
            user.postJson(path, "password" to "a".repeat(16 * 1024)).shouldHaveError(413, "too_large", "body")
        }
    }

    test("an account request must state its length") {
        val request = sharedServer.client.openRequest("POST /auth/sign-in", "Transfer-Encoding" to "chunked")

        request.readStatus() shouldBe 411
    }

    test("a conflict's loser is at most 128 kB") {
        val property = sharedServer.signUp().createProperty()
        val conflict = property.buildChild("conflicts", "loser" to mapOf("notes" to "a".repeat(128 * 1024)))

        property.pushRows(conflict).refusedFields shouldBe listOf("loser")
    }

    test("an account holds at most 1,000 properties") {
        val user = sharedServer.signUp()
        sharedServer.executeSql(
            """
            INSERT INTO property_revisions
            SELECT ?::uuid, gen_random_uuid(), 1, gen_random_uuid(), 1, 0 FROM generate_series(1, 999)
            """,
            user.id,
        )
        user.createProperty()
        val property = TestProperty(user.client)

        property.pushRows(property.row).refusedFields shouldBe listOf("id")
    }

    test("an account holds at most 500,000 rows") {
        val property = createPropertyWithUsage(rowCount = 499_999)
        property.createExpense()

        property.pushRows(property.buildChild("expenses")).refusedFields shouldBe listOf("id")
    }

    test("an account at its row limit can still edit and delete") {
        val property = createPropertyWithUsage(rowCount = 499_999)
        val edit = property.createExpense().createEdit("amountCents" to 1)

        property.pushRows(edit, edit.createEdit("deleted" to true)).refusedFields.shouldBeEmpty()
    }

    test("erasing a property frees its rows") {
        val fullProperty = createPropertyWithUsage(rowCount = 500_000)
        val newProperty = TestProperty(fullProperty.client)

        fullProperty.saveRows(fullProperty.row.createErasure())

        newProperty.pushRows(newProperty.row).refusedFields.shouldBeEmpty()
    }

    test("an account holds at most 50 GB of documents") {
        val property = createPropertyWithUsage(documentBytes = 50 * gibibyte - 1_000)
        property.createDocument(buildFile(1_000))

        property.pushRows(property.buildChild("documents", "sizeBytes" to 1)).refusedFields shouldBe listOf("sizeBytes")
    }

    test("deleting a document frees its storage") {
        val property = createPropertyWithUsage(documentBytes = 50 * gibibyte - 1_000)

        property.deleteDocument(property.createDocument(buildFile(1_000)))

        property.pushRows(property.buildChild("documents", "sizeBytes" to 1_000)).refusedFields.shouldBeEmpty()
    }
})
